const path = require("node:path");

const devSettings = require("../backend/dev-settings.json");

const ROOT_DIRECTORY = path.resolve(__dirname, "../..");
const PYTHON = "server/.venv/bin/python";
const DEFAULT_DATABASE_URL = "postgresql:///anamna_dev";

const getPorts = (offsetText) => {
  const offset = Number(offsetText);
  if (!Number.isInteger(offset)) {
    throw new Error(`DEV_PORT_OFFSET must be an integer, not "${offsetText}".`);
  }
  return Object.fromEntries(
    Object.entries(devSettings.ports).map(([name, port]) => [name, port + offset]),
  );
};

const getDatabaseName = (databaseUrl) => {
  const match = /^postgres(?:ql)?:\/\/[^/]*\/([\w-]+)(?:\?|$)/.exec(databaseUrl);
  if (!match) {
    throw new Error(`DATABASE_URL must name a database, as in ${DEFAULT_DATABASE_URL}.`);
  }
  return match[1];
};

/**
 * Derives the addresses, and the environment of every child process, from DATABASE_URL, DEV_HOST
 * and DEV_PORT_OFFSET. The gateway's other settings are overwritten, so that a deployment's values
 * in the shell never receive demo reports or mail.
 */
const createConfiguration = (inheritedEnvironment) => {
  const host = inheritedEnvironment.DEV_HOST || "localhost";
  const ports = getPorts(inheritedEnvironment.DEV_PORT_OFFSET || "0");
  const databaseUrl = inheritedEnvironment.DATABASE_URL || DEFAULT_DATABASE_URL;
  const databaseName = getDatabaseName(databaseUrl);
  const dataDirectory = path.join(ROOT_DIRECTORY, "dev/.data", databaseName);
  const gatewayUrl = `http://${host}:${ports.gateway}`;
  const fakeRecordSystemUrl = `http://${host}:${ports.fakeRecordSystem}`;

  const environment = {
    ...inheritedEnvironment,
    PYTHONPATH: "server",
    PYTHONUNBUFFERED: "1",

    DATABASE_URL: databaseUrl,
    SECRET_KEY: devSettings.secretKey,
    PUBLIC_URL: gatewayUrl,
    RECORD_SYSTEM_API_KEY: devSettings.recordSystemApiKey,
    REPORT_DELIVERY_URL: `${fakeRecordSystemUrl}/reports`,
    REPORT_DELIVERY_API_KEY: devSettings.reportDeliveryApiKey,
    // Required, but unused: the dev worker injects a fake mail sender.
    SMTP_URL: "smtps://mail.invalid",
    MAIL_FROM: "Anamna <no-reply@example.org>",
    ATTACHMENT_DIRECTORY: path.join(dataDirectory, "attachments"),

    DEV_APP_URL: `http://${host}:${ports.app}`,
    DEV_FAKE_RECORD_SYSTEM_URL: fakeRecordSystemUrl,
    DEV_DATABASE_NAME: databaseName,
    DEV_DATA_DIRECTORY: dataDirectory,
    DEV_WEB_PASSWORD: devSettings.webPassword,

    EXPO_PUBLIC_GATEWAY_URL: gatewayUrl,
    EXPO_PUBLIC_FAKE_RECORD_SYSTEM_URL: fakeRecordSystemUrl,
    REACT_NATIVE_PACKAGER_HOSTNAME: host,
  };
  return { host, ports, isLan: host !== "localhost", environment };
};

module.exports = { PYTHON, ROOT_DIRECTORY, createConfiguration };
