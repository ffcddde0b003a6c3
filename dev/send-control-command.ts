import { readPorts } from './server/read-ports'

async function sendControlCommand(): Promise<void> {
	const url = `http://127.0.0.1:${readPorts().CONTROL_PORT}/`
	const response = await fetch(url, {
		method: 'POST',
		body: JSON.stringify(process.argv.slice(2))
	}).catch(() => {
		throw new Error(
			`No stand-in answers at ${url}. Start it with \`npm run dev\`.`
		)
	})
	if (!response.ok) throw new Error(await response.text())
	console.log(await response.text())
}

sendControlCommand().catch((error: Error) => {
	console.error(error.message)
	process.exitCode = 1
})
