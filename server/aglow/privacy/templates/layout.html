<!DOCTYPE html>
<html lang="en-GB">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="theme-color" content="#131313" />
    <title>{% block title %}{% endblock %} · Aglow</title>
    <link rel="stylesheet" href="/static/pages.css" />
  </head>
  <body>
    <header>
      <span class="wordmark">Aglow</span>
      <nav>
        {% for path, label in links %}
        <a href="{{ path }}" aria-current="{{ 'page' if request.url.path == path else 'false' }}">
          {{ label }}
        </a>
        {% endfor %}
      </nav>
    </header>
    <main>
      <h1>{{ self.title() }}</h1>
      {% block content %}{% endblock %}
    </main>
    <footer>
      Aglow is run by {{ operator_name }}. Contact:
      <a href="mailto:{{ operator_email }}">{{ operator_email }}</a>
    </footer>
  </body>
</html>
