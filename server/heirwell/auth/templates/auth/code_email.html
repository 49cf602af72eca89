{% extends "email/layout.html" %}

{% block heading %}Here is your code{% endblock %}

{% block content %}
<p>Enter it in the Heirwell app to confirm that this address is yours.</p>
<p style="margin: 20px 0; padding: 16px; background: #F2F6FC; border-radius: 16px; color: #1A4C8A; font-size: 34px; font-weight: 800; letter-spacing: 8px; text-align: center;">{{ code }}</p>
<p>It works once, for {{ lifetime_minutes }} minutes. Keep it to yourself: we will never call or write to ask for it.</p>
{% endblock %}

{% block footer %}If you didn’t ask for a code, you can ignore this message.{% endblock %}
