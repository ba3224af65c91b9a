//! The client's network address, for rate limiting.

use std::net::{IpAddr, Ipv6Addr};

use actix_web::{HttpRequest, http::header::X_FORWARDED_FOR};

const IPV6_NETWORK_MASK: Ipv6Addr = Ipv6Addr::from_bits(u128::MAX << 64);

/// Returns the nearest public address on the request's path; for IPv6, its /64 network.
///
/// A client can forge `X-Forwarded-For`, so an entry is trusted only if every hop after it is a
/// proxy on a private address.
pub fn get_client_network(request: &HttpRequest) -> String {
    let Some(peer) = request.peer_addr() else {
        return String::new();
    };
    let hops: Vec<IpAddr> = request
        .headers()
        .get_all(X_FORWARDED_FOR)
        .flat_map(|value| value.to_str().unwrap_or_default().split(','))
        .filter_map(|entry| entry.trim().parse().ok())
        .chain([peer.ip()])
        .map(|address: IpAddr| address.to_canonical())
        .collect();
    match hops
        .into_iter()
        .rfind(|address| !is_private(address))
        .unwrap_or(peer.ip())
    {
        IpAddr::V4(address) => address.to_string(),
        IpAddr::V6(address) => (address & IPV6_NETWORK_MASK).to_string(),
    }
}

fn is_private(address: &IpAddr) -> bool {
    match address {
        IpAddr::V4(address) => address.is_loopback() || address.is_private(),
        IpAddr::V6(address) => address.is_loopback() || address.is_unique_local(),
    }
}

#[cfg(test)]
mod tests {
    use actix_web::test::TestRequest;

    use super::*;

    fn build_request(peer: &str, forwarded_for: &str) -> HttpRequest {
        TestRequest::default()
            .peer_addr(peer.parse().unwrap())
            .insert_header((X_FORWARDED_FOR, forwarded_for))
            .to_http_request()
    }

    #[test]
    fn header_from_a_public_peer_is_ignored() {
        let request = build_request("203.0.113.7:5000", "198.51.100.1");

        assert_eq!(get_client_network(&request), "203.0.113.7");
    }

    #[test]
    fn entry_appended_by_a_local_proxy_is_used() {
        let request = build_request("127.0.0.1:5000", "198.51.100.1, 203.0.113.7");

        assert_eq!(get_client_network(&request), "203.0.113.7");
    }

    #[test]
    fn ipv6_address_is_reduced_to_its_network() {
        let request = build_request("[2001:db8:1:2:3:4:5:6]:5000", "");

        assert_eq!(get_client_network(&request), "2001:db8:1:2::");
    }
}
