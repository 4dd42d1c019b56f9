<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="color-scheme" content="light dark" />
    <meta name="robots" content="noindex" />
    <title>Baton</title>
    <style>
      :root { --background: #f8fafc; --text: #111827; --secondary: #5f6b7c; --primary: #d14700; --on-primary: #ffffff; }
      @media (prefers-color-scheme: dark) {
        :root { --background: #111827; --text: #f9fafb; --secondary: #a3aebf; --primary: #fb923c; --on-primary: #1c0f05; }
      }
      body { display: grid; place-items: center; min-height: 100vh; margin: 0; background: var(--background); color: var(--text); font: 16px/22px Inter, system-ui, sans-serif; }
      main { max-width: 340px; padding: 24px; text-align: center; }
      svg { width: 72px; height: 72px; }
      h1 { margin: 20px 0 8px; font-size: 28px; line-height: 34px; }
      p { margin: 0; color: var(--secondary); }
      a { display: block; margin: 24px 0; padding: 15px; border-radius: 14px; background: var(--primary); color: var(--on-primary); font-weight: 600; text-decoration: none; }
      a:active { opacity: 0.8; }
    </style>
  </head>
  <body>
    <main>
      <svg aria-hidden="true" xmlns="http://www.w3.org/2000/svg" viewBox="0 0 96 96"><defs><linearGradient id="background" x2="1" y2="1"><stop stop-color="#FB923C"/><stop offset="1" stop-color="#D14700"/></linearGradient></defs><rect width="96" height="96" rx="24" fill="url(#background)"/><path d="M34 22h28a14 14 0 0 1 14 14v18a14 14 0 0 1-14 14H40L24 79c-2 1-4 0-4-2V36a14 14 0 0 1 14-14z" fill="#fff"/><path d="m35 46 9 9 18-19" fill="none" stroke="#E2590C" stroke-width="7" stroke-linecap="round" stroke-linejoin="round"/></svg>
      <h1>{{if .IsSignIn}}Sign in to Baton{{else}}Continue in Baton{{end}}</h1>
      {{- if not .IsSignIn}}
      <p>This link opens in the Baton app.</p>
      <a href="baton://{{.AppPath}}">Open Baton</a>
      <p>On a computer? Open Baton on your phone instead.</p>
      {{- else if .Token}}
      <p>Continue in the app on this phone.</p>
      <a href="baton://sign-in?token={{.Token}}">Open Baton</a>
      <p>On a computer? Enter the six-digit code from the email in the app instead.</p>
      {{- else}}
      <p>This link is incomplete. Enter the six-digit code from the email in the app instead.</p>
      {{- end}}
    </main>
  </body>
</html>
