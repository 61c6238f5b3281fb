name: Install
description: Installs Node and every package, with the app's own among the development dependencies.
runs:
  using: composite
  steps:
    - uses: actions/setup-node@v7
      with:
        node-version: 22
        cache: npm
    # No package's install script is needed, and node-av's would download a program.
    - run: npm ci --include=dev --ignore-scripts
      shell: bash
