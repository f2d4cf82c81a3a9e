#!/bin/bash
# Xcode build phase: sets up crash reports, when Google's config file is there.
set -e

config="$PROJECT_DIR/GoogleService-Info.plist"
bundled="$TARGET_BUILD_DIR/$UNLOCALIZED_RESOURCES_FOLDER_PATH/GoogleService-Info.plist"

if [[ ! -f "$config" ]]; then
  rm -f "$bundled"
  echo "warning: ios/GoogleService-Info.plist is missing, so this build sends no crash reports."
  exit 0
fi

cp "$config" "$bundled"
"$PODS_ROOT/FirebaseCrashlytics/run"
