{% extends "page/layout.html" %}

{% block heading %}Finish signing in from the app{% endblock %}

{% block content %}
<p>Your browser couldn’t take you back to Heirwell, so you’re not signed in yet.</p>
<p>Open the app on your phone and try again, or sign in with your e-mail address instead.</p>
<a class="button" href="heirwell://">Open Heirwell</a>
{% endblock %}

{% block footer %}You can close this page.{% endblock %}
