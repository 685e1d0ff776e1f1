const { existsSync, readFileSync } = require('node:fs');

/** Refuses a Firebase file that is for another app. Gradle would too, but minutes into a build and in its own words. */
module.exports = (config) => {
  const { googleServicesFile: file, package: appId } = config.android;
  if (file && existsSync(file) && !readFileSync(file, 'utf8').includes(`"${appId}"`)) {
    throw new Error(`${file} is not for the package ${appId}. Set APP_ID to its "package_name".`);
  }
  return config;
};
