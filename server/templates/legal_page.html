<!doctype html>
<html lang="pt-BR">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>{{ document.title }} · Quadrário</title>
    <style>
      body {
        margin: 0;
        color: #101828;
        background: #fff;
        font: 1.0625rem/1.6 system-ui, sans-serif;
        overflow-wrap: anywhere;
      }
      header,
      main,
      footer {
        padding: 1.5rem max(1.25rem, 50% - 21rem);
      }
      header {
        color: #fff;
        background: linear-gradient(135deg, #016630, #008236);
      }
      header p {
        margin: 0;
      }
      h1 {
        margin: 1.5rem 0 0.25rem;
        font-size: 1.875rem;
        line-height: 1.2;
      }
      h2 {
        margin: 1.5rem 0 0;
        font-size: 1.1875rem;
      }
      section:first-child h2 {
        margin-top: 0;
      }
      section p {
        margin: 0.5rem 0;
      }
      footer {
        background: #e6f3e8;
      }
      footer a {
        display: block;
        padding: 0.55rem 0;
        color: #016630;
      }
    </style>
  </head>
  <body>
    <header>
      <p><strong>Quadrário</strong></p>
      <h1>{{ document.title }}</h1>
      <p>Em vigor desde {{ document.effective_date.format("%d/%m/%Y") }}</p>
    </header>
    <main>
      {%- for section in document.sections %}
      <section>
        <h2>{{ section.heading }}</h2>
        {%- for paragraph in section.paragraphs %}
        <p>{{ self.fill_placeholders(paragraph) }}</p>
        {%- endfor %}
      </section>
      {%- endfor %}
    </main>
    <footer>
      <nav>
        <a href="mailto:{{ operator.contact_email }}">Falar com {{ operator.name }}</a>
        <a href="privacy">Política de privacidade</a>
        <a href="terms">Termos de uso</a>
        <a href="account-deletion">Como excluir sua conta</a>
      </nav>
    </footer>
  </body>
</html>
