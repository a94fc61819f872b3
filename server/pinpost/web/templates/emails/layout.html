{# Mail clients need tables and inline styles. No image or font is loaded, so opening is not tracked. #}
<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <meta name="color-scheme" content="light only">
    <title>{{ subject }}</title>
  </head>
  <body style="margin: 0; background: #EEECFF">
    <table role="presentation" width="100%" cellspacing="0" cellpadding="0" style="background: #EEECFF">
      <tr>
        <td align="center" style="padding: 32px 20px">
          <table role="presentation" width="100%" cellspacing="0" cellpadding="0" style="max-width: 480px; table-layout: fixed; overflow-wrap: break-word; color: #17151D; font: 16px/24px 'DM Sans', Helvetica, Arial, sans-serif">
            <tr>
              <td style="padding: 24px 28px 28px; background: #FFF0A8; border: 2px solid #17151D; border-bottom-style: dashed; border-radius: 28px 28px 0 0">
                <table role="presentation" width="100%" cellspacing="0" cellpadding="0">
                  <tr>
                    <td style="font-size: 12px; font-weight: bold; letter-spacing: 2px">PINPOST</td>
                    <td aria-hidden="true" width="52" height="60" align="center" style="background: #FFC8AE; border: 2px dashed #17151D; border-radius: 6px; font: bold 32px Fraunces, Georgia, serif; transform: rotate(4deg)">P</td>
                  </tr>
                </table>
                <h1 style="margin: 16px 0 0; font: 600 30px/36px Fraunces, Georgia, serif">{% block headline %}{% endblock %}</h1>
              </td>
            </tr>
            <tr>
              <td style="padding: 28px; background: #FFFEFB; border: 2px solid #17151D; border-top: 0; border-radius: 0 0 28px 28px">
                {% block content %}{% endblock %}
              </td>
            </tr>
            <tr>
              <td align="center" style="padding: 20px 16px 0; color: #46414F; font-size: 14px; line-height: 20px">
                {% block footer %}{% endblock %}
              </td>
            </tr>
          </table>
        </td>
      </tr>
    </table>
  </body>
</html>
