const {startServer} = require('./server');

const DEFAULT_PORT = 8090;

startServer({port: Number(process.env.PORT ?? DEFAULT_PORT)}).then(
  ({url}) => {
    console.log(`Weighpoint preview: ${url}/`);
    console.log(`With sample data:   ${url}/?dataset=sample`);
  },
  error => {
    console.error(`The preview server did not start: ${error.message}`);
    process.exit(1);
  },
);
