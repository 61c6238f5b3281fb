# Publishes the web app to GitHub Pages, and the packed command to a release. See docs/browsers.md.
name: Publish

on:
  workflow_dispatch:
    inputs:
      web:
        description: The web app, to GitHub Pages
        type: boolean
        default: true
      command:
        description: The command, as a release of the version in package.json
        type: boolean
        default: false

permissions: {}

concurrency: publish

defaults:
  run:
    shell: bash

jobs:
  # Packages' code runs only in this job, which can change nothing.
  build:
    runs-on: ubuntu-24.04
    timeout-minutes: 20
    permissions:
      contents: read
    outputs:
      version: ${{ steps.pack.outputs.version }}
    steps:
      - uses: actions/checkout@v7
        with:
          persist-credentials: false
      - uses: ./.github/actions/install
      - run: npm run build
      - uses: actions/upload-pages-artifact@v5
        if: inputs.web
        with:
          path: dist/web
      - name: Pack the command, and cut the sample with what was packed
        id: pack
        if: inputs.command
        run: |
          version=$(jq -r .version package.json)
          echo "version=$version" >>"$GITHUB_OUTPUT"
          npm pack
          npm install --global "./volleyreel-$version.tgz"
          cd "$RUNNER_TEMP"
          volleyreel sample -o match.mp4
          volleyreel cut match.mp4 -o reel.mp4
      - uses: actions/upload-artifact@v7
        if: inputs.command
        with:
          name: command
          path: volleyreel-*.tgz
          if-no-files-found: error

  pages:
    if: inputs.web
    needs: build
    runs-on: ubuntu-24.04
    timeout-minutes: 15
    permissions:
      pages: write
      id-token: write
    environment:
      name: github-pages
      url: ${{ steps.deploy.outputs.page_url }}
    steps:
      - id: deploy
        uses: actions/deploy-pages@v5

  release:
    if: inputs.command
    needs: build
    runs-on: ubuntu-24.04
    timeout-minutes: 15
    permissions:
      contents: write
    steps:
      - uses: actions/download-artifact@v8
        with:
          name: command
      - name: Make the release
        env:
          GH_TOKEN: ${{ github.token }}
          GH_REPO: ${{ github.repository }}
          VERSION: ${{ needs.build.outputs.version }}
        run: |
          file=volleyreel-$VERSION.tgz
          address=$GITHUB_SERVER_URL/$GH_REPO/releases/download/v$VERSION/$file
          gh release create "v$VERSION" "$file" --target "$GITHUB_SHA" --title "VolleyReel $VERSION" \
            --notes "Install it with \`npm install --global $address\`. CHANGELOG.md says what is new."
