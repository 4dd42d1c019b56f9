#!/usr/bin/env bash
# Fails if `npm run generate` changes a file.
set -euo pipefail

list_checksums() {
  find server/internal/openapi src/services/api/generated -type f -exec cksum {} + | sort -k 3
}

checksums_before=$(list_checksums)
npm run --silent generate
if ! diff <(echo "$checksums_before") <(list_checksums); then
  echo 'The generated code did not match server/api/openapi.yaml. Commit the regenerated files.' >&2
  exit 1
fi
