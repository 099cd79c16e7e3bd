#!/usr/bin/env bash
# Unpacks Debian's Exim for the mail tests, as root. Installing its package would start a mail service, and remove any
# other mail server from the machine.
set -euo pipefail
target=/usr/local/lib/countersign-test/exim4
[[ -x $target ]] && exit

folder=$(mktemp -d)
trap 'rm -r "$folder"' EXIT
chown _apt "$folder"
cd "$folder"
apt-get download -qq exim4-daemon-light
libraries=$(dpkg-deb --field ./*.deb Depends | tr ',' '\n' | grep '^ *lib' | paste -sd,)
DEBIAN_FRONTEND=noninteractive apt-get satisfy -y -qq --no-install-recommends "$libraries" >/dev/null

# Exim looks this account up as it starts, whoever runs it.
id Debian-exim &>/dev/null ||
  useradd --system --user-group --no-create-home --home-dir /var/spool/exim4 --shell /usr/sbin/nologin Debian-exim
dpkg-deb --extract ./*.deb .
install -D -m 755 usr/sbin/exim4 "$target"
