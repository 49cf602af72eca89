{% extends "monitoring/layout.html" %}
{% set icon = "info" %}

{% block heading %}Something went wrong on our side{% endblock %}

{% block content %}
<p>We’re sorry. If you were giving an answer, it may not have reached us. Please try again in a few minutes.</p>
<a class="button" href="">Try again</a>
{% endblock %}
