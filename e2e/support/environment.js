// The end-to-end stack has its own ports and database, so it can run beside `npm run dev`.
const PORT_OFFSET = Number(process.env.E2E_PORT_OFFSET ?? 100);

const databaseUrl = new URL(process.env.DATABASE_URL ?? "postgresql://");
databaseUrl.pathname = `/anamna_e2e_${PORT_OFFSET}`;

module.exports = {
  PORT_OFFSET,
  DATABASE_URL: databaseUrl.href,
  APP_URL: `http://localhost:${8081 + PORT_OFFSET}`,
  GATEWAY_URL: `http://localhost:${8000 + PORT_OFFSET}`,
  FAKE_RECORD_SYSTEM_URL: `http://localhost:${8001 + PORT_OFFSET}`,
};
