<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>{{.Email.Subject}}</title>
  </head>
  <body style="margin: 0; padding: 32px 16px; background: #f8fafc">
    <table role="presentation" align="center" cellpadding="0" cellspacing="0" style="width: 100%; max-width: 480px; table-layout: fixed; color: #111827; font: 16px/24px Inter, -apple-system, 'Segoe UI', Roboto, Arial, sans-serif; overflow-wrap: break-word">
      <tr>
        <td style="padding: 0 4px 16px; color: #c2410c; font-size: 22px; font-weight: 700">Baton</td>
      </tr>
      <tr>
        <td style="padding: 24px; border: 1px solid #e5e7eb; border-radius: 16px; background: #ffffff">
          <h1 style="margin: 0 0 12px; font-size: 22px; line-height: 28px">{{.Email.Heading}}</h1>
          {{- range .Email.Paragraphs}}
          <p style="margin: 0 0 16px">{{.}}</p>
          {{- end}}
          {{- with .Email.Code}}
          <p style="margin: 0 0 16px; padding: 16px; border-radius: 14px; background: #fff1e6; color: #c2410c; font-size: 32px; font-weight: 700; line-height: 40px; letter-spacing: 8px; text-align: center">{{.}}</p>
          {{- end}}
          <a href="{{.ActionURL}}" style="display: block; padding: 14px; border-radius: 14px; background: #d14700; color: #ffffff; font-weight: 600; text-align: center; text-decoration: none">{{.Email.ActionLabel}}</a>
        </td>
      </tr>
      <tr>
        <td style="padding: 16px 4px 0; color: #5f6b7c; font-size: 13px; line-height: 18px">{{.Email.Footer}}</td>
      </tr>
    </table>
  </body>
</html>
