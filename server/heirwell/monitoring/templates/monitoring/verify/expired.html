{% extends "monitoring/layout.html" %}
{% set icon = "clock" %}

{% block heading %}This link has expired{% endblock %}

{% block content %}
<p>We still haven’t heard from {{ planner_name }}, and your answer still matters.</p>
<p>We send a new link every week. Please open our most recent message, which may be in your spam folder.</p>
{% endblock %}
