#!/bin/bash
# Xcode build phase: puts the JavaScript into a release build.
set -e

source "$PROJECT_DIR/.xcode.env"
if [[ -f "$PROJECT_DIR/.xcode.env.local" ]]; then
  source "$PROJECT_DIR/.xcode.env.local"
fi

cd "$PROJECT_DIR/.."
export PROJECT_ROOT="$PWD"
export ENTRY_FILE="$PROJECT_ROOT/index.js"
export CLI_PATH="$PROJECT_ROOT/node_modules/expo/bin/cli"
export BUNDLE_COMMAND="export:embed"

if [[ "$CONFIGURATION" = *Debug* ]]; then
  # React Native's script still runs, to tell a phone where Metro is.
  export SKIP_BUNDLING=1
else
  "$NODE_BINARY" --import tsx scripts/checkSettings.ts
  if [[ -z "$NAZUNA_LOCATION_LICENSE" ]]; then
    echo "error: A release needs NAZUNA_LOCATION_LICENSE in ios/Settings.local.xcconfig."
    exit 1
  fi
  # The map explains crash reports, and keeps debug data out of the bytecode.
  mkdir -p "$PROJECT_DIR/build"
  export SOURCEMAP_FILE="$PROJECT_DIR/build/main.jsbundle.map"
fi

node_modules/react-native/scripts/react-native-xcode.sh
