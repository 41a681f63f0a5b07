// Needs Linux with util-linux and iproute2. The namespaces belong to a user
// namespace and have no name, so they need no root and end with their processes.
import {execFileSync, spawn} from 'node:child_process';
import {once} from 'node:events';

const INTERFACE_NAME = 'wifi0';

/** Starts a process that keeps a namespace alive until its standard input closes. */
const startHolder = async ([command, ...commandArguments]) => {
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

/** Resolves with an empty network namespace. Only namespaces that descend from the same `parent` can be linked. */
export const createNamespace = async parent => {
  const holder = await startHolder(
    parent
      ? [...parent.commandPrefix, 'unshare', '--net']
      : ['unshare', '--user', '--map-root-user', '--net'],
  );
  const enterArguments = [
    `--target=${holder.pid}`,
    '--user',
    '--net',
    '--preserve-credentials',
  ];
  return {
    pid: holder.pid,
    commandPrefix: ['nsenter', ...enterArguments],
    /** Splits `command` at spaces, runs it without a shell, and returns its output. */
    runCommand: command =>
      execFileSync('nsenter', [...enterArguments, ...command.split(' ')], {
        encoding: 'utf8',
      }),
    close: () => holder.stdin.end(),
  };
};

const configureNamespace = (namespace, host) => {
  const {runCommand} = namespace;
  runCommand(`ip address add ${host}/24 dev ${INTERFACE_NAME}`);
  runCommand(`ip link set ${INTERFACE_NAME} up`);
  runCommand(`ip route add 224.0.0.0/4 dev ${INTERFACE_NAME}`);
  return {
    ...namespace,
    host,
    listRoutes: () =>
      JSON.parse(runCommand('ip -json route')).map(({dst}) => dst),
  };
};

/** Resolves with two network namespaces that are linked to each other and to nothing else. */
export const createLinkedNamespaces = async () => {
  const first = await createNamespace();
  const second = await createNamespace(first);
  first.runCommand(
    `ip link add ${INTERFACE_NAME} type veth peer name ${INTERFACE_NAME} netns ${second.pid}`,
  );
  return [
    configureNamespace(first, '192.0.2.1'),
    configureNamespace(second, '192.0.2.2'),
  ];
};
