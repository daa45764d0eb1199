#!/bin/bash
# An Xcode build phase. Xcode shows lines that start with "error:" as build errors.
set -euo pipefail

exit_with_error() {
  echo "error: $1" >&2
  exit 1
}

env_file="$SRCROOT/../phone.env"
[[ -f $env_file ]] ||
  exit_with_error "phone.env is missing, so react-native-config would compile in the server's .env"

[[ $CONFIGURATION == Release ]] || exit 0

api_url=$(sed -n 's/^API_URL=//p' "$env_file")
[[ $api_url =~ ^https://[a-z0-9.-]+$ ]] ||
  exit_with_error "API_URL in phone.env must have the form https://host, got \"$api_url\""
[[ $api_url == "https://${APP_LINK_HOST:-}" ]] ||
  exit_with_error "APP_LINK_HOST \"${APP_LINK_HOST:-}\" is not the host of API_URL; run pod install"
