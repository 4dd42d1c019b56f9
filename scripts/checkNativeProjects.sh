#!/usr/bin/env bash
# Generates the iOS and Android projects in a temporary copy and checks their configuration.
# It needs neither platform's SDK.
set -euo pipefail

project_copy=$(mktemp -d)
trap 'rm -rf "$project_copy"' EXIT
cp -R app.config.ts firebase.config.js react-native.config.js package.json assets "$project_copy"
ln -s "$PWD/node_modules" "$project_copy/node_modules"
cd "$project_copy"
EXPO_OFFLINE=1 npx expo prebuild --no-install

require_text() {
  if ! grep -qF "$2" "$1"; then
    echo "A generated file lacks the expected text: file=$1 text=$2" >&2
    exit 1
  fi
}

for text in '<string>baton</string>' NS{Camera,Microphone,PhotoLibrary}UsageDescription; do
  require_text ios/Baton/Info.plist "$text"
done
for text in 'android:scheme="baton"' android.permission.{CAMERA,RECORD_AUDIO}; do
  require_text android/app/src/main/AndroidManifest.xml "$text"
done
