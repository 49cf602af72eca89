{# A page sets `icon` to a key of `icon_paths`. #}
{% extends "page/layout.html" %}

{% block icon %}
{% set icon_paths = {
  "check": "M5 12.5l4.5 4.5L19 7.5",
  "clock": "M12 3a9 9 0 1 0 0 18 9 9 0 0 0 0-18zM12 7.5V12l3 2",
  "heart": "M12 20s-8.5-4.9-8.5-10.9A4.6 4.6 0 0 1 12 6.7a4.6 4.6 0 0 1 8.5 2.4C20.5 15.1 12 20 12 20z",
  "info": "M12 3a9 9 0 1 0 0 18 9 9 0 0 0 0-18zM12 11.5v5M12 7.9v.1",
  "person": "M12 4a4 4 0 1 0 0 8 4 4 0 0 0 0-8zM4.5 20c.8-3.2 3.8-5 7.5-5s6.7 1.8 7.5 5",
  "pulse": "M3 12.5h4L9.5 5l5 14 2.5-6.5h4",
} %}
<svg class="icon icon-{{ icon }}" viewBox="0 0 24 24" aria-hidden="true"><path d="{{ icon_paths[icon] }}"/></svg>
{% endblock %}

{% block footer %}Heirwell is an app for wills and estate plans. We will never ask you for money, a password or personal details.{% endblock %}
