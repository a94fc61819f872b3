{% extends "emails/layout.html" %}
{% block headline %}Confirm your email address{% endblock %}
{% block content %}
<p style="margin: 0 0 20px">Enter this code in the Pinpost app.</p>
<p style="margin: 0; padding: 16px 8px; background: #D8D5FF; border: 2px solid #17151D; border-radius: 16px; font-size: 32px; font-weight: bold; line-height: 38px; letter-spacing: 8px; text-align: center">{{ code }}</p>
<p style="margin: 16px 0 0; color: #46414F; font-size: 14px; line-height: 20px">It works for 10 minutes. Never share it: anyone who has it can collect gifts sent to this address.</p>
{% endblock %}
{% block footer %}Didn't ask for a code? You can ignore this email.{% endblock %}
