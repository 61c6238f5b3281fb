# Builds both phone apps, and tries them on an emulator and a simulator. See docs/phones.md.
name: Phone apps

on:
  workflow_dispatch:
    inputs:
      platform:
        description: What to build
        type: choice
        options: [both, android, ios]
        default: both

permissions:
  contents: read

defaults:
  run:
    shell: bash

env:
  EXPO_NO_TELEMETRY: 1

jobs:
  android:
    name: Build for Android
    if: inputs.platform != 'ios'
    runs-on: ubuntu-24.04
    timeout-minutes: 90
    steps:
      - uses: actions/checkout@v7
        with:
          persist-credentials: false
      - name: Make room for the C++ builds
        run: sudo rm -rf /usr/share/dotnet /usr/share/swift /usr/local/.ghcup
      - uses: ./.github/actions/install
      - uses: actions/setup-java@v5
        with:
          distribution: temurin
          java-version: 17
      - run: npm run generate:native -- --platform android
      - name: Build Release, for 64-bit phones and the emulator
        working-directory: android
        run: |
          ./gradlew app:assembleRelease -PreactNativeArchitectures=arm64-v8a,x86_64
          cp app/build/outputs/apk/release/app-release.apk ../VolleyReel.apk
      - name: Find Android's build tools
        run: printf '%s\n' "$ANDROID_HOME"/build-tools/* | sort -V | tail -n 1 >>"$GITHUB_PATH"
      - name: Sign with your own key, if you have given one
        env:
          KEYSTORE: ${{ secrets.ANDROID_KEYSTORE }}
          KEYSTORE_PASSWORD: ${{ secrets.ANDROID_KEYSTORE_PASSWORD }}
        run: |
          if [[ -z $KEYSTORE ]]; then
            echo "::notice::The APK is signed with the public debug key. docs/phones.md says how to use your own."
            exit 0
          fi
          base64 --decode <<<"$KEYSTORE" >"$RUNNER_TEMP/key.p12"
          apksigner sign --ks "$RUNNER_TEMP/key.p12" --ks-pass env:KEYSTORE_PASSWORD VolleyReel.apk
          rm "$RUNNER_TEMP/key.p12"
      - name: Check the signature, the permissions and 16 KB alignment
        run: .github/scripts/check-apk.sh VolleyReel.apk
      - uses: actions/upload-artifact@v7
        with:
          name: VolleyReel-android
          path: VolleyReel.apk
          if-no-files-found: error

  android-flows:
    name: Try it on an Android emulator
    needs: android
    runs-on: ubuntu-24.04
    timeout-minutes: 75
    steps:
      - uses: actions/checkout@v7
        with:
          persist-credentials: false
      - uses: actions/download-artifact@v8
        with:
          name: VolleyReel-android
      - name: Let the emulator use the processor's virtualisation
        run: sudo chmod a+rw /dev/kvm
      - uses: reactivecircus/android-emulator-runner@v2
        with:
          api-level: 35
          target: google_apis
          arch: x86_64
          profile: pixel_6
          cores: 4
          ram-size: 4096M
          disk-size: 4096M
          script: .github/scripts/run-flows.sh android
      - uses: actions/upload-artifact@v7
        if: ${{ !cancelled() }}
        with:
          name: android-logs-and-screenshots
          path: flow-results

  ios:
    name: Build for the iOS simulator
    if: inputs.platform != 'android'
    runs-on: macos-26
    timeout-minutes: 90
    steps:
      - uses: actions/checkout@v7
        with:
          persist-credentials: false
      - name: Check that Xcode is 26
        run: xcodebuild -version | grep '^Xcode 26'
      - uses: ./.github/actions/install
      - run: npm run generate:native -- --platform ios
      - run: pod install
        working-directory: ios
      - name: Build Release
        run: |
          xcodebuild build -quiet -workspace ios/VolleyReel.xcworkspace -scheme VolleyReel \
            -configuration Release -destination 'generic/platform=iOS Simulator' \
            -derivedDataPath "$RUNNER_TEMP/build" ARCHS=arm64
          # An artifact would lose the files' modes.
          tar -czf VolleyReel.app.tgz -C "$RUNNER_TEMP/build/Build/Products/Release-iphonesimulator" VolleyReel.app
      - uses: actions/upload-artifact@v7
        with:
          name: VolleyReel-ios-simulator
          path: VolleyReel.app.tgz
          if-no-files-found: error

  ios-flows:
    name: Try it on an iOS simulator
    needs: ios
    runs-on: macos-26
    timeout-minutes: 75
    steps:
      - uses: actions/checkout@v7
        with:
          persist-credentials: false
      - uses: actions/download-artifact@v8
        with:
          name: VolleyReel-ios-simulator
      - run: .github/scripts/run-flows.sh ios
      - uses: actions/upload-artifact@v7
        if: ${{ !cancelled() }}
        with:
          name: ios-logs-and-screenshots
          path: flow-results
