import {buildServerBinary} from '../../dev/services/serverBinary';

// Jest's global setup: compiles the server before any test timeout starts.
export default buildServerBinary;
