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

#[cfg(test)]
mod tests {
    use super::*;

    fn resolve_address(peer: &str, forwarded_for: &str) -> String {
        let mut headers = HeaderMap::new();
        headers.insert("x-forwarded-for", forwarded_for.parse().unwrap());
        let trusted_proxies = ["10.0.0.0/8".parse().unwrap()];
        get_rate_limit_address(peer.parse().unwrap(), &headers, &trusted_proxies).to_string()
    }

    #[test]
    fn entries_before_the_first_untrusted_hop_are_ignored() {
        assert_eq!(
            resolve_address("10.0.0.1", "192.0.2.9, 192.0.2.1, 10.0.0.2"),
            "192.0.2.1"
        );
    }

    #[test]
    fn ipv6_address_counts_as_its_prefix() {
        assert_eq!(
            resolve_address("2001:db8:0:1:2:3:4:5", ""),
            "2001:db8:0:1::"
        );
    }

    #[test]
    fn ipv4_mapped_address_counts_as_ipv4() {
        assert_eq!(resolve_address("::ffff:192.0.2.1", ""), "192.0.2.1");
    }
}
