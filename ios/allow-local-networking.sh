#!/bin/sh
# Lets a debug build use cleartext HTTP to Metro and the development server.
# Other configurations keep the default of App Transport Security, which is HTTPS only.
set -eu

if [ "$CONFIGURATION" = "Debug" ]; then
  plist_path="$TARGET_BUILD_DIR/$INFOPLIST_PATH"
  plutil -replace NSAppTransportSecurity -json '{"NSAllowsLocalNetworking": true}' "$plist_path"
  plutil -replace NSLocalNetworkUsageDescription \
    -string 'Debug builds connect to the development server.' "$plist_path"
fi
