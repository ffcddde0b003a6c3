<!doctype html>
<html lang="en">
	<head>
		<meta charset="utf-8" />
		<meta
			name="viewport"
			content="width=device-width, initial-scale=1, viewport-fit=cover"
		/>
		<title>Sealpost</title>
		<link rel="icon" href="data:," />
		<style>
			html,
			body,
			#root {
				height: 100%;
			}
			body {
				overflow: hidden;
			}
			#root {
				display: flex;
			}
			/* A multiline input on a phone grows with its text. */
			textarea {
				field-sizing: content;
			}
			/* A phone draws no focus outline around a text field. */
			input:focus,
			textarea:focus {
				outline: none;
			}
			/* react-native-web's font stack names Segoe UI. Where Inter is installed, it takes that position. */
			@font-face {
				font-family: 'Segoe UI';
				font-weight: 400;
				src: local('Inter Regular'), local('Inter-Regular');
			}
			@font-face {
				font-family: 'Segoe UI';
				font-weight: 500;
				src: local('Inter Medium'), local('Inter-Medium');
			}
			@font-face {
				font-family: 'Segoe UI';
				font-weight: 600;
				src: local('Inter SemiBold'), local('Inter-SemiBold');
			}
			@font-face {
				font-family: 'Segoe UI';
				font-weight: 700;
				src: local('Inter Bold'), local('Inter-Bold');
			}
			@font-face {
				font-family: 'Segoe UI';
				font-weight: 800;
				src: local('Inter ExtraBold'), local('Inter-ExtraBold');
			}
		</style>
	</head>
	<body>
		<div id="root"></div>
	</body>
</html>
