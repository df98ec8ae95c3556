#!/bin/sh
# react-native-config falls back to app/.env when ENVFILE is unset or names a missing file, and only
# warns when that is missing too. Its generated header has the values that it compiled into the app.
set -eu

# Xcode reports a line that starts with "error:" as a build error.
exit_with_error() {
  echo "error: $1 See docs/phones.md." >&2
  exit 1
}

api_url=$(sed -n 's/^#define API_URL  *//p' "$BUILD_DIR/GeneratedInfoPlistDotEnv.h")

if [ -z "$api_url" ]; then
  exit_with_error "Set API_URL in app/.env or in ENVFILE."
fi

if [ "$CONFIGURATION" != Debug ]; then
  case "$api_url" in
    https://*) ;;
    *) exit_with_error "API_URL must use https in a release build, but is $api_url. Check ENVFILE." ;;
  esac
fi
