FROM rust:1.95-bookworm AS build
WORKDIR /source
COPY . .
RUN --mount=type=cache,target=/usr/local/cargo/registry \
    --mount=type=cache,target=/source/target \
    cargo install --locked --path . --root /output

FROM debian:bookworm-slim
RUN apt-get update \
    && apt-get install --yes --no-install-recommends ca-certificates \
    && rm -rf /var/lib/apt/lists/* \
    && install --directory --owner=10001 --group=10001 /var/lib/lanyard/blobs
COPY --from=build /output/bin/lanyard-server /usr/local/bin/
USER 10001:10001
ENV BIND_ADDRESS=0.0.0.0:8080 BLOB_DIRECTORY=/var/lib/lanyard/blobs
VOLUME /var/lib/lanyard/blobs
EXPOSE 8080
ENTRYPOINT ["lanyard-server"]
CMD ["serve"]
