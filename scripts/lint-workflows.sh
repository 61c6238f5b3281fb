#!/usr/bin/env bash
# Lints the GitHub workflows and their scripts, without starting any of them.
# Where actionlint and shellcheck are not on the PATH, micromamba fetches them from conda-forge.
set -euo pipefail
cd "$(dirname "$0")/.."

tools=${XDG_CACHE_HOME:-$HOME/.cache}/volleyreel-tools/workflows
PATH=$tools/bin:$PATH

if ! type actionlint shellcheck >/dev/null 2>&1; then
  if ! type micromamba >/dev/null 2>&1; then
    echo 'The workflows were NOT linted. Install actionlint and shellcheck, or micromamba.' >&2
    exit 0
  fi
  micromamba create --yes --quiet --prefix "$tools" --channel conda-forge actionlint shellcheck
fi

actionlint .github/workflows/*.yml
shellcheck .github/scripts/*.sh scripts/lint-workflows.sh
