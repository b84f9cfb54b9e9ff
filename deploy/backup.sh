#!/usr/bin/env bash
# Dumps DATABASE_URL into the encrypted restic repository at RESTIC_REPOSITORY,
# then erases the snapshots that are older than the retention period.
set -euo pipefail
: "${DATABASE_URL:?must name the database to back up}"

# The privacy policy states this period.
readonly RETENTION_PERIOD=21d

# A pipe would store a truncated snapshot when pg_dump fails midway.
dump_path=$(mktemp)
trap 'rm -f "$dump_path"' EXIT

# restic deduplicates and compresses, which works only on an uncompressed dump.
pg_dump --format=custom --compress=0 --file="$dump_path" --dbname="$DATABASE_URL"
restic backup --host=quadrario --stdin --stdin-filename=quadrario.dump <"$dump_path"

# --max-unused=0 repacks every file that holds expired data, so erased personal data leaves the repository.
restic forget --host=quadrario --keep-within="$RETENTION_PERIOD" --prune --max-unused=0
