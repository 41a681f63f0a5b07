// Needs Linux with util-linux and iproute2. The namespaces belong to a user
// namespace and have no name, so they need no root and end with their processes.
import {execFileSync, spawn} from 'node:child_process';
import {once} from 'node:events';

const INTERFACE_NAME = 'wifi0';

const getEnterArguments = ({pid}) => [
  '--target',
  String(pid),
  '--user',
  '--net',
  '--preserve-credentials',
];

/** Starts a process that keeps a namespace alive until its standard input closes. */
const startHolder = async (command, commandArguments) => {
  const holder = spawn(
    command,
    [...commandArguments, 'sh', '-c', 'echo; exec cat'],
    {
      stdio: ['pipe', 'pipe', 'inherit'],
    },
  );
  await Promise.race([once(holder.stdout, 'data'), once(holder, 'exit')]);
  if (holder.exitCode !== null) {
    throw new Error(
      `${command} exited with ${holder.exitCode}; this test needs user and network namespaces`,
    );
  }
  return holder;
};

const runIpCommand = (holder, command) =>
  execFileSync(
    'nsenter',
    [...getEnterArguments(holder), 'ip', ...command.split(' ')],
    {encoding: 'utf8'},
  );

const configureNamespace = (holder, host) => {
  runIpCommand(holder, `address add ${host}/24 dev ${INTERFACE_NAME}`);
  runIpCommand(holder, `link set ${INTERFACE_NAME} up`);
  runIpCommand(holder, `route add 224.0.0.0/4 dev ${INTERFACE_NAME}`);
  return {
    host,
    listRoutes: () =>
      JSON.parse(runIpCommand(holder, '-json route')).map(({dst}) => dst),
    /** Starts Node in the namespace, with an IPC channel. */
    spawnNode: nodeArguments =>
      spawn(
        'nsenter',
        [...getEnterArguments(holder), process.execPath, ...nodeArguments],
        {
          stdio: ['ignore', 'inherit', 'inherit', 'ipc'],
        },
      ),
    close: () => holder.stdin.end(),
  };
};

/** Resolves with two network namespaces that are linked to each other and to nothing else. */
export const createLinkedNamespaces = async () => {
  const first = await startHolder('unshare', [
    '--user',
    '--map-root-user',
    '--net',
  ]);
  const second = await startHolder('nsenter', [
    ...getEnterArguments(first),
    'unshare',
    '--net',
  ]);
  runIpCommand(
    first,
    `link add ${INTERFACE_NAME} type veth peer name ${INTERFACE_NAME} netns ${second.pid}`,
  );
  return [
    configureNamespace(first, '192.0.2.1'),
    configureNamespace(second, '192.0.2.2'),
  ];
};
