use std::net::{IpAddr, Ipv6Addr};

use axum::http::HeaderMap;
use ipnet::IpNet;

/// Returns the address that rate limits count: the nearest hop that is not a trusted proxy.
/// An IPv6 address counts as its /64 prefix, which one subscriber usually holds whole.
pub fn get_rate_limit_address(
    peer: IpAddr,
    headers: &HeaderMap,
    trusted_proxies: &[IpNet],
) -> IpAddr {
    let mut forwarded = headers
        .get_all("x-forwarded-for")
        .iter()
        .flat_map(|value| value.to_str().unwrap_or_default().split(','))
        .rev()
        .map_while(|entry| entry.trim().parse::<IpAddr>().ok());
    let mut address = peer.to_canonical();
    while trusted_proxies.iter().any(|range| range.contains(&address))
        && let Some(previous_hop) = forwarded.next()
    {
        address = previous_hop.to_canonical();
    }
    match address {
        IpAddr::V4(_) => address,
        IpAddr::V6(address) => Ipv6Addr::from_bits(address.to_bits() >> 64 << 64).into(),
    }
}
