#!/bin/sh
# Xcode build phase: downloads the species models and copies assets/models into
# the app. React Native's with-environment.sh provides NODE_BINARY.
set -eu

cd "$SRCROOT/.."
PATH="$(dirname "$NODE_BINARY"):$PATH"

if ! npm run models:download; then
  if [ "$CONFIGURATION" != Debug ]; then
    echo "error: CONFIGURATION=$CONFIGURATION requires the species models, and npm run models:download failed"
    exit 1
  fi
  echo "warning: npm run models:download failed, so this build may lack the species models"
fi

output_directory="$TARGET_BUILD_DIR/$UNLOCALIZED_RESOURCES_FOLDER_PATH/models"
rm -rf "$output_directory"
cp -R assets/models "$output_directory"
