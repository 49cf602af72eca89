{% extends "monitoring/layout.html" %}
{% set icon = "check" %}

{% block heading %}You’re checked in{% endblock %}

{% block content %}
<p>Good to hear from you. Your next check-in is in {{ interval_days }} days, and we’ll remind you when it’s due.</p>
{% endblock %}
