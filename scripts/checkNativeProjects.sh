#!/usr/bin/env bash
# Generates the iOS and Android projects in a temporary copy and checks their configuration.
# It needs neither platform's SDK.
set -euo pipefail
export LC_ALL=C

project_copy=$(mktemp -d)
trap 'rm -rf "$project_copy"' EXIT
cp -R app.config.ts firebase.config.js react-native.config.js package.json assets "$project_copy"
ln -s "$PWD/node_modules" "$project_copy/node_modules"
cd "$project_copy"
EXPO_OFFLINE=1 npx expo prebuild --no-install

info_plist=ios/Baton/Info.plist
manifest=android/app/src/main/AndroidManifest.xml

require_text() {
  if ! grep -qF "$2" "$1"; then
    echo "A generated file lacks the expected text: file=$1 text=$2" >&2
    exit 1
  fi
}

# Compares the names on standard input with the arguments.
require_permissions() {
  local actual expected
  actual=$(sort -u | xargs)
  expected=$(printf '%s\n' "$@" | sort | xargs)
  if [[ $actual != "$expected" ]]; then
    echo "The declared permissions differ: expected=[$expected] actual=[$actual]" >&2
    exit 1
  fi
}

extract_permission_names() {
  grep -oE 'android:name="[^"]+"' | sed -E 's/.*[."]([^."]+)"$/\1/' | sort -u
}

# Merges the manifests of the npm packages as Gradle does. Those of Maven dependencies are not available.
list_android_permissions() {
  cat "$manifest" node_modules/{*,@*/*}/android/src/main/AndroidManifest.xml |
    tr '\n' ' ' | grep -oE '<uses-permission[^>]+>' | extract_permission_names |
    comm -23 - <(grep 'tools:node="remove"' "$manifest" | extract_permission_names)
}

require_text "$info_plist" '<string>baton</string>'
require_text "$manifest" 'android:scheme="baton"'
require_text android/app/src/main/res/values/strings.xml 'supportsRTL" translatable="false">false<'

# expo-dev-client declares the local network, and removes it from a release build.
grep -oE 'NS[A-Za-z]+UsageDescription' "$info_plist" |
  require_permissions NS{Camera,LocalNetwork,Microphone,PhotoLibrary,PhotoLibraryAdd}UsageDescription
list_android_permissions |
  require_permissions ACCESS_NETWORK_STATE CAMERA INTERNET MODIFY_AUDIO_SETTINGS RECORD_AUDIO \
    VIBRATE {READ,WRITE}_EXTERNAL_STORAGE
