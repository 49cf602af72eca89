{% extends "monitoring/layout.html" %}
{% set icon = "person" %}

{% block heading %}We haven’t heard from {{ planner_name }}{% endblock %}

{% block content %}
{% if has_error %}
<p class="alert" role="alert">We haven’t recorded an answer yet.</p>
{% endif %}
<p>They asked us to turn to you if they ever stopped checking in. Please try to reach them first. If you aren’t sure, close this page and come back when you know.</p>

<form method="post">
  <h2>If they are alive</h2>
  <p class="secondary">Also choose this if they are ill, away or unable to answer. We will contact no one in their plan.</p>
  <button class="button button-tinted" name="response" value="denied">They are alive</button>
</form>

<form method="post">
  <h2>If they have died</h2>
  <p class="secondary">We are very sorry. When you confirm, we write to the people in their plan right away, and it can’t be undone. You may want to wait until close family has heard from you.</p>
  <input type="hidden" name="response" value="confirmed_deceased">
  <label for="confirmation-text">Type CONFIRM if you are certain</label>
  <input id="confirmation-text" name="confirmationText" type="text" autocomplete="off" autocapitalize="characters" spellcheck="false"{% if has_error %} aria-invalid="true" aria-describedby="confirmation-error" autofocus{% endif %}>
  {% if has_error %}
  <p id="confirmation-error" class="field-error">Please type the word CONFIRM here.</p>
  {% endif %}
  <button class="button button-tinted">Confirm that they have died</button>
</form>
{% endblock %}

{% block footer %}If you think they need urgent help, call 911 or your local emergency number. {{ super() }}{% endblock %}
