// Arguments: host, socket path. Makes a Unix socket reachable by TCP inside a network namespace.
import {forwardConnections} from './forwardConnections';

const [host, path] = process.argv.slice(2);

process.once('disconnect', process.exit);
forwardConnections({host, port: 0}, {path}).then(server =>
  process.send(`http://${host}:${server.address().port}`),
);
