#!/bin/sh
# Installs those of the given Debian packages that are missing.
set -eu

missing=
for package; do
  command -v "$package" >/dev/null || dpkg -s "$package" >/dev/null 2>&1 || missing="$missing $package"
done
[ -n "$missing" ] || exit 0

apt='env DEBIAN_FRONTEND=noninteractive apt-get -q'
[ "$(id -u)" = 0 ] || apt="sudo $apt"
$apt update && $apt install -y --no-install-recommends $missing && exit 0
echo "Could not install$missing with apt. Any Chrome or Chromium will do as the browser: set CHROME_PATH to its program." >&2
exit 1
