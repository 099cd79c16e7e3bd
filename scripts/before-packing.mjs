// npm's `prepare` hook. It is the only one that runs for a git URL, but it also runs after every install in a checkout.
import { isAbsolute } from 'node:path';

// npm names the package's folder only when it is packing it.
if (isAbsolute(process.env.npm_package_resolved ?? '')) {
  // The build calls npm, which must not take over what this run of it was asked to do.
  for (const name of ['package_resolved', 'config_global', 'config_install_links', 'config_dry_run', 'config_json'])
    delete process.env[`npm_${name}`];
  await import('./prepare.mjs');
  await import('./licences.mjs');
} else if (process.env.npm_config_global && process.env._PACOTE_NO_PREPARE_) {
  // npm would report success, and leave a link to a clone that it then deletes.
  console.error('To install a git URL globally, add --install-links.');
  process.exit(1);
}
