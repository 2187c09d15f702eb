const {startServer} = require('./server');

const DEFAULT_PORT = 8090;

const port = Number(process.env.PORT || DEFAULT_PORT);

// Metro's default reporter prints a banner that buries the address.
const reporter = {
  update: ({type, error}) => {
    if (type === 'bundling_error') {
      console.error(error.message);
    }
  },
};

startServer({port, reporter}).then(
  ({url}) => {
    console.log(`Weighpoint preview: ${url}/`);
    console.log(`With sample data:   ${url}/?dataset=sample`);
    console.log(
      'The first page load builds the bundle. Ctrl+C stops the server.',
    );
  },
  error => {
    console.error(
      error.code === 'EADDRINUSE'
        ? `Port ${port} is in use; set PORT to another port.`
        : `The preview server did not start: ${error.message}`,
    );
    process.exit(1);
  },
);
