#!/bin/sh
# An Xcode build phase. It refuses a release without a server, and leaves it no cleartext traffic.
set -eu

[ "$CONFIGURATION" = "Release" ] || exit 0

api_base_url=$(plutil -extract apiBaseUrl raw -o - "$SRCROOT/../src/config/deployment.json")
if [ "${api_base_url#https://}" = "$api_base_url" ] || [ "${api_base_url%.example}" != "$api_base_url" ]; then
  echo "error: Set apiBaseUrl in src/config/deployment.json to the server's HTTPS URL."
  exit 1
fi

# Only debug builds need the local network, for Metro and the dev server.
plutil -replace NSAppTransportSecurity.NSAllowsLocalNetworking -bool NO "$TARGET_BUILD_DIR/$INFOPLIST_PATH"
