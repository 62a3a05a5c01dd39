# start_stores runs a throwaway PostgreSQL and SeaweedFS bucket on loopback and exports their addresses for the tests.
# stop_stores ends them. Needs Debian's postgresql, and `weed` on the PATH.

as_database_owner() {
  if [ "$(id -u)" = 0 ]; then (cd / && runuser -u postgres -- "$@"); else "$@"; fi
}

start_stores() {
  local port=${STORES_PORT:-15400}
  stores=$(mktemp -d)
  postgres_bin=$(ls -d /usr/lib/postgresql/*/bin | tail -n 1)
  chmod 755 "$stores"
  mkdir "$stores/postgres" "$stores/bucket"
  [ "$(id -u)" != 0 ] || chown postgres "$stores/postgres"

  as_database_owner "$postgres_bin/initdb" -D "$stores/postgres" -U test -A trust -E UTF8 --no-sync >/dev/null
  as_database_owner "$postgres_bin/pg_ctl" start --silent -D "$stores/postgres" -l "$stores/postgres/log" \
    -o "-h 127.0.0.1 -p $port -k '' -c max_connections=300 -c fsync=off"

  AWS_ACCESS_KEY_ID=test AWS_SECRET_ACCESS_KEY=test-secret weed server -dir="$stores/bucket" \
    -ip=127.0.0.1 -ip.bind=127.0.0.1 -master.telemetry=false -master.peers=none -master.volumeSizeLimitMB=512 \
    -master.port=$((port + 1)) -volume.port=$((port + 2)) -filer.port=$((port + 3)) -volume.max=100 \
    -s3 -s3.port=$((port + 4)) -s3.port.iceberg=0 >"$stores/bucket.log" 2>&1 &
  bucket_pid=$!

  export TEST_DATABASE_URL=postgres://test@127.0.0.1:$port/postgres
  export TEST_S3_URL=http://127.0.0.1:$((port + 4))/tests
  # SeaweedFS makes its volumes at the first upload.
  for target in "$TEST_S3_URL" "$TEST_S3_URL/first --data first"; do
    curl --silent --fail --output /dev/null --noproxy '*' --retry 60 --retry-delay 1 --retry-all-errors \
      --aws-sigv4 aws:amz:us-east-1:s3 --user test:test-secret --header 'x-amz-content-sha256: UNSIGNED-PAYLOAD' \
      --request PUT $target || { cat "$stores/bucket.log"; return 1; }
  done
}

stop_stores() {
  [ -z "${bucket_pid:-}" ] || { disown "$bucket_pid"; kill -9 "$bucket_pid"; }
  as_database_owner "$postgres_bin/pg_ctl" stop --silent -D "$stores/postgres" -m immediate
  rm -rf "$stores"
}
