import { execFileSync } from 'node:child_process'

/** Like USDT, `transfer` returns no value. */
const SOURCE = `
pragma solidity ^0.8.0;

contract TestToken {
	mapping(address => uint256) public balanceOf;
	event Transfer(address indexed from, address indexed to, uint256 value);

	function mint(address to, uint256 value) external {
		balanceOf[to] += value;
		emit Transfer(address(0), to, value);
	}

	function transfer(address to, uint256 value) external {
		require(balanceOf[msg.sender] >= value);
		balanceOf[msg.sender] -= value;
		balanceOf[to] += value;
		emit Transfer(msg.sender, to, value);
	}
}`

/** `mint(address,uint256)`. */
export const MINT_SELECTOR = '0x40c10f19'

/** The runtime code. The compiler has its own process, which keeps its 9 MB module out of Jest's sandbox. */
export function compileTestToken() {
	const input = JSON.stringify({
		language: 'Solidity',
		sources: { source: { content: SOURCE } },
		settings: {
			evmVersion: 'cancun',
			outputSelection: {
				source: { TestToken: ['evm.deployedBytecode.object'] }
			}
		}
	})
	const script =
		'process.stdout.write(require(process.argv[1]).compile(process.argv[2]))'
	const output = execFileSync(
		process.execPath,
		['--eval', script, require.resolve('solc'), input],
		{
			encoding: 'utf8'
		}
	)
	return `0x${JSON.parse(output).contracts.source.TestToken.evm.deployedBytecode.object}`
}
