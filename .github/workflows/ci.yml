name: CI

on:
  push:
    branches: [main]
  pull_request:

permissions:
  contents: read

env:
  EXPO_NO_TELEMETRY: '1'

jobs:
  checks:
    runs-on: ubuntu-latest
    steps:
      - uses: actions/checkout@v4
      - uses: actions/setup-node@v4
        with: { node-version: 24, cache: npm }
      - uses: mamba-org/setup-micromamba@v2
      - run: sudo apt-get update && sudo apt-get install -y ffmpeg espeak-ng
      - run: bash .ci/run
        env:
          CHROMIUM_PATH: /usr/bin/google-chrome

  android:
    runs-on: ubuntu-latest
    steps:
      - uses: actions/checkout@v4
      - uses: actions/setup-node@v4
        with: { node-version: 24, cache: npm }
      - uses: actions/setup-java@v4
        with: { distribution: temurin, java-version: 17 }
      - run: npm ci
      - run: npx expo prebuild --platform android --no-install
      - run: ./gradlew :app:assembleRelease -PreactNativeArchitectures=arm64-v8a
        working-directory: android
      - name: The merged manifest asks for the microphone alone, and has backups off
        run: |
          apk=android/app/build/outputs/apk/release/app-release.apk
          analyzer="$ANDROID_HOME/cmdline-tools/latest/bin/apkanalyzer"
          test "$("$analyzer" manifest permissions "$apk" | grep '^android\.permission\.')" = android.permission.RECORD_AUDIO
          "$analyzer" manifest print "$apk" | grep 'android:allowBackup="false"'
      - uses: actions/upload-artifact@v4
        with: { name: android-apk, path: android/app/build/outputs/apk/release/app-release.apk }

  ios:
    runs-on: macos-latest
    steps:
      - uses: actions/checkout@v4
      - uses: actions/setup-node@v4
        with: { node-version: 24, cache: npm }
      - run: npm ci
      - run: npx expo prebuild --platform ios
      - run: >-
          xcodebuild -workspace ios/VoiceReversalRecorder.xcworkspace -scheme VoiceReversalRecorder
          -configuration Release -sdk iphonesimulator -derivedDataPath ios/build CODE_SIGNING_ALLOWED=NO
      - uses: actions/upload-artifact@v4
        with:
          { name: ios-simulator-app, path: ios/build/Build/Products/Release-iphonesimulator/*.app }
