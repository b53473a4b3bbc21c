/* A page for printing, so it has no dark theme. */
body {
  max-width: 46rem;
  margin: 2rem auto;
  padding: 0 1rem;
  color: #111;
  background: #fff;
  font:
    15px/1.45 "Exo 2",
    sans-serif;
  overflow-wrap: anywhere;
}

h1 {
  margin-bottom: 0;
}

h2 {
  margin-top: 2rem;
  border-bottom: 1px solid #bbb;
  font-size: 1.1rem;
  break-after: avoid;
}

p,
blockquote {
  margin: 0.4rem 0;
  white-space: pre-line;
}

blockquote {
  padding-left: 1rem;
  border-left: 3px solid #bbb;
}

.detail,
.smallPrint {
  color: #555;
  font-size: 0.9rem;
}

.notice {
  padding: 1rem 1.5rem;
  border: 1px solid #bbb;
  break-inside: avoid;
}

.title,
.plate,
.emphasis,
.body {
  text-align: center;
}

.title,
.plate,
.emphasis {
  font-weight: 700;
}

.plate {
  font-size: 1.6rem;
}

.fact {
  display: flex;
  justify-content: space-between;
  gap: 2rem;
}

.photos {
  display: grid;
  grid-template-columns: repeat(3, 1fr);
  gap: 0.5rem;
}

.photos img {
  width: 100%;
  break-inside: avoid;
}
