name: Release for Android

on:
  push:
    tags: ['v*']

permissions:
  contents: read

jobs:
  test:
    uses: ./.github/workflows/test.yml

  release:
    needs: test
    runs-on: ubuntu-latest
    timeout-minutes: 60
    permissions:
      contents: write
    steps:
      - uses: actions/checkout@v5
        with:
          persist-credentials: false
      - uses: actions/setup-node@v5
        with:
          node-version: 20
      - uses: actions/setup-java@v5
        with:
          distribution: temurin
          java-version: 17
      - run: npm ci

      - name: Check the feed URL, key and version, then build
        env:
          KEYSTORE_BASE64: ${{ secrets.TRAVERZ_KEYSTORE_BASE64 }}
          TRAVERZ_KEYSTORE: ${{ runner.temp }}/traverz.jks
          TRAVERZ_KEYSTORE_PASSWORD: ${{ secrets.TRAVERZ_KEYSTORE_PASSWORD }}
          TRAVERZ_KEY_ALIAS: ${{ secrets.TRAVERZ_KEY_ALIAS }}
          TRAVERZ_KEY_PASSWORD: ${{ secrets.TRAVERZ_KEY_PASSWORD }}
        run: |
          base64 --decode <<< "$KEYSTORE_BASE64" > "$TRAVERZ_KEYSTORE"
          npm run -s check-release -- "$GITHUB_REF_NAME"
          cd android
          ./gradlew bundleRelease assembleRelease

      - name: Name the files and take their checksums
        run: |
          mkdir build
          cd build
          outputs=../android/app/build/outputs
          cp "$outputs/bundle/release/app-release.aab" "traverz-$GITHUB_REF_NAME.aab"
          cp "$outputs/apk/release/app-release.apk" "traverz-$GITHUB_REF_NAME.apk"
          sha256sum traverz-* > SHA256SUMS

      - name: Attach them to a release
        env:
          GH_TOKEN: ${{ github.token }}
        run: gh release create "$GITHUB_REF_NAME" build/* --verify-tag --notes "See CHANGELOG.md."
