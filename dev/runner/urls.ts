export const ports = {
  server: 8080,
  metro: 8081,
  web: 5173,
  phonePreview: 5174,
  tvPreview: 5175,
  smtp: 2525,
};

export const urls = {
  server: `http://127.0.0.1:${ports.server}`,
  metro: `http://127.0.0.1:${ports.metro}`,
  web: `http://127.0.0.1:${ports.web}`,
  phonePreview: `http://127.0.0.1:${ports.phonePreview}`,
  tvPreview: `http://127.0.0.1:${ports.tvPreview}`,
  smtp: `smtp://127.0.0.1:${ports.smtp}`,
};
