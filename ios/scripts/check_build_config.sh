#!/bin/sh
# Xcode build phase. Fails when the env file is missing, or a release build has no HTTPS API_URL.
set -eu

env_file="config/$(echo "$CONFIGURATION" | tr '[:upper:]' '[:lower:]').env"

fail_build() {
  echo "error: $env_file: $1" >&2
  exit 1
}

if [ ! -f "$SRCROOT/../$env_file" ]; then
  fail_build "file not found"
fi
if [ "$CONFIGURATION" = Debug ]; then
  exit 0
fi

api_url=$(sed -n 's/^API_URL=//p' "$SRCROOT/../$env_file")
case "$api_url" in
  "https://$API_HOST" | "https://$API_HOST"[:/]*) ;;
  https://?*) fail_build "API_URL '$api_url' does not match API_HOST '$API_HOST'; run pod install" ;;
  *) fail_build "API_URL '$api_url' is not an HTTPS URL" ;;
esac
