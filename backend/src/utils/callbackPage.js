const APP_ADDRESS = "cartellino://auth";
const FORWARDED_FIELDS = ["state", "id_token", "error"];

/** Renders the page that passes a provider's response to the app. Its target is never an input. */
export function renderCallbackPage(formFields) {
  const entries = FORWARDED_FIELDS.filter((name) => formFields[name]).map((name) => [
    name,
    formFields[name],
  ]);
  // URLSearchParams percent-encodes every HTML metacharacter except its own separator.
  const link = `${APP_ADDRESS}?${new URLSearchParams(entries)}`.replaceAll("&", "&amp;");
  return `<!doctype html>
<html lang="it">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <meta name="color-scheme" content="light dark">
    <meta http-equiv="refresh" content="0; url=${link}">
    <title>Cartellino</title>
    <style>
      body { margin: 30vh 24px 0; font: 17px system-ui, sans-serif; text-align: center; }
      a { display: block; padding: 14px; border-radius: 12px; background: #087699; color: #fff; font-weight: 600; text-decoration: none; }
    </style>
  </head>
  <body>
    <h1>Cartellino</h1>
    <a href="${link}">Torna all’app · <span lang="en">Return to the app</span></a>
  </body>
</html>
`;
}
