#!/usr/bin/env bash
# Installs the built app, runs the flows in .maestro on it, and leaves the evidence in flow-results.
#   run-flows.sh android   on the emulator that is running
#   run-flows.sh ios       on an iPhone simulator, which it starts
set -euo pipefail
MAESTRO_VERSION=2.8.0
results=$PWD/flow-results
mkdir -p "$results"

maestro=$(mktemp -d)
curl --fail --silent --show-error --location --retry 3 --output "$maestro/maestro.zip" \
  "https://github.com/mobile-dev-inc/maestro/releases/download/cli-$MAESTRO_VERSION/maestro.zip"
unzip -q "$maestro/maestro.zip" -d "$maestro"

if [[ $1 == android ]]; then
  device=$(adb get-serialno)
  adb install VolleyReel.apk
  adb logcat >"$results/device.log" 2>&1 &
else
  device=$(xcrun simctl list devices available --json | jq --exit-status --raw-output '
    [.devices | to_entries | sort_by(.key)[] | select(.key | contains("iOS-26")) | .value[]
      | select(.name | startswith("iPhone"))] | last | .udid')
  xcrun simctl bootstatus "$device" -b
  tar -xzf VolleyReel.app.tgz
  xcrun simctl install "$device" VolleyReel.app
  xcrun simctl spawn "$device" log stream --predicate 'process == "VolleyReel"' >"$results/device.log" 2>&1 &
fi
logger=$!
trap 'kill "$logger" || true' EXIT

# An owner who builds for the stores changes the app's id.
app_id=$(jq --raw-output ".expo.$1 | .package // .bundleIdentifier" app.json)
export MAESTRO_CLI_NO_ANALYTICS=1 MAESTRO_DRIVER_STARTUP_TIMEOUT=300000
"$maestro/maestro/bin/maestro" test --device "$device" --env "APP_ID=$app_id" \
  --format JUNIT --output "$results/report.xml" \
  --test-output-dir "$results" --debug-output "$results" --flatten-debug-output .maestro
