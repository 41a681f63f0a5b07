// A LAN address is `host:port`. The host is IPv4, or IPv6 with an optional `%scope`.

export const formatAddress = ({host, port}) => `${host}:${port}`;

export const parseAddress = address => {
  const separatorIndex = address.lastIndexOf(':');
  return {
    host: address.slice(0, separatorIndex),
    port: Number(address.slice(separatorIndex + 1)),
  };
};
