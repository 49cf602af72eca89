{% extends "monitoring/layout.html" %}
{% set icon = "info" %}

{% block heading %}We can’t find this page{% endblock %}

{% block content %}
<p>The link may be incomplete, or no longer in use. Please open it again from our most recent message, or copy the whole address into your browser.</p>
{% endblock %}
