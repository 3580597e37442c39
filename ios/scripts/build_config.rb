require 'uri'

def get_env_file(configuration_name)
  "config/#{configuration_name.downcase}.env"
end

def read_api_host(configuration_name)
  env_path = File.expand_path("../../#{get_env_file(configuration_name)}", __dir__)
  api_url = File.read(env_path)[/^API_URL=(\S*)/, 1]
  URI.parse(api_url.to_s).host || 'localhost'
end

# react-native-config would default to .env, which is the server's.
def select_env_files(installer)
  target = installer.pods_project.targets.find { |pod| pod.name == 'react-native-config' }
  target.build_configurations.each do |configuration|
    configuration.build_settings['ENVFILE'] = get_env_file(configuration.name)
  end
end

# Steplark.entitlements uses API_HOST as the domain of universal links.
def define_api_host(installer)
  installer.aggregate_targets.each do |target|
    target.xcconfigs.each do |configuration_name, xcconfig|
      xcconfig.attributes['API_HOST'] = read_api_host(configuration_name)
      xcconfig.save_as(target.xcconfig_path(configuration_name))
    end
  end
end
