#!/usr/bin/env bash
# Restores a restic snapshot (default: latest) into the empty database at DATABASE_URL.
# Usage: restore.sh [snapshot_id]
set -euo pipefail
: "${DATABASE_URL:?must name an empty database to restore into}"

restic dump --host=quadrario "${1:-latest}" /quadrario.dump |
  pg_restore --single-transaction --no-owner --no-privileges --dbname="$DATABASE_URL"

# Phones hold sync cursors that are ahead of the restored data; new epochs make them reload.
quadrario-server reset-sync-epochs
psql --quiet --command=ANALYZE --dbname="$DATABASE_URL"
