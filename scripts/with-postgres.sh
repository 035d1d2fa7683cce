#!/usr/bin/env bash
# Runs a command with TEST_DATABASE_URL naming a private PostgreSQL cluster, removed afterwards.
set -euo pipefail

# Debian keeps the server's programs off PATH.
PATH="$(printf '%s\n' /usr/lib/postgresql/*/bin | sort --version-sort | tail -n 1):$PATH"
cluster=$(mktemp -d)

# PostgreSQL refuses to run as root.
as_owner() {
  if [ "$(id -u)" = 0 ]; then (cd / && runuser -u postgres -- "$@"); else "$@"; fi
}
[ "$(id -u)" != 0 ] || chown postgres "$cluster"

trap 'as_owner pg_ctl -D "$cluster/data" -m immediate stop >/dev/null; rm -rf "$cluster"' EXIT

port=$(node -e "const s = net.createServer().listen(0, '127.0.0.1', () => {
  console.log(String(s.address().port));
  s.close();
})")
password=$(node -p "crypto.randomUUID()")
echo "$password" >"$cluster/password"

as_owner initdb -D "$cluster/data" -U postgres -E UTF8 --no-sync \
  --auth scram-sha-256 --pwfile "$cluster/password" >/dev/null
as_owner pg_ctl -D "$cluster/data" -l "$cluster/log" --wait start \
  -o "-h 127.0.0.1 -p $port -k $cluster -c max_connections=200" >/dev/null

TEST_DATABASE_URL="postgres://postgres:$password@127.0.0.1:$port/postgres" "$@"
