# From the repository's root: docker build --tag feltvern server
FROM golang:1.26-bookworm AS build
WORKDIR /source
COPY go.mod go.sum ./
RUN go mod download
COPY cmd cmd
COPY internal internal
COPY migrations migrations
RUN CGO_ENABLED=0 go build -trimpath -o /output/feltvern ./cmd/feltvern && mkdir -p /output/data/media

# The base image supplies CA certificates and the unprivileged user 65532.
FROM gcr.io/distroless/static-debian12:nonroot
COPY --from=build /output/feltvern /usr/local/bin/feltvern
COPY --from=build --chown=65532:65532 /output/data /var/lib/feltvern
ENV LISTEN_ADDRESS=:8080 MEDIA_DIRECTORY=/var/lib/feltvern/media
VOLUME /var/lib/feltvern/media
EXPOSE 8080
ENTRYPOINT ["/usr/local/bin/feltvern"]
CMD ["serve"]
