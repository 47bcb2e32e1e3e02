#!/bin/bash
# Xcode build phase. Debug builds may use cleartext on the local network; other builds
# keep App Transport Security intact and need a valid server address.
set -e

if [ "$CONFIGURATION" = "Debug" ]; then
  plutil -replace NSAppTransportSecurity.NSAllowsLocalNetworking -bool YES \
    "$TARGET_BUILD_DIR/$INFOPLIST_PATH"
else
  source "$REACT_NATIVE_PATH/scripts/xcode/with-environment.sh"
  "$NODE_BINARY" "$SRCROOT/../scripts/checkServerUrl.mjs"
fi
